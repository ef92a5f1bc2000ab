/** Only the web app needs installing. */
export default function InstallOffer() {
    return null;
}
