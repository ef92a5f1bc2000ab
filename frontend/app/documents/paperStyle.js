import { markup } from './markup.js';

/** One look for every theme, which also prints well in black. `counter` is the CSS counter style of page numbers. */
export const paperStyle = (counter, reference) => markup`<style>
@page {
    size: A4;
    margin: 14mm 15mm 16mm;
    font: 9pt Mukta, sans-serif;
    color: #57534e;
    @bottom-left { content: '${reference}'; }
    @bottom-right { content: counter(page, ${counter}) ' / ' counter(pages, ${counter}); }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
    font: 10.5pt/1.4 Mukta, sans-serif;
    color: #1c1917;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
}
body.large { font-size: 12.5pt; }
.large small { font-size: 11pt; }
.large h2, .large .heading b { font-size: 16pt; }
.large .group h3 { width: 25%; }
p { white-space: pre-line; }
small, dt, dd p, .quiet { color: #57534e; font-size: 9.5pt; font-weight: 400; }
.whole { break-inside: avoid; }

header { display: flex; gap: 12pt; align-items: center; padding-bottom: 8pt; border-bottom: 2pt solid #9a3412; }
header img { max-width: 100pt; max-height: 58pt; }
.business { flex: 1; }
.masthead { display: flex; gap: 20pt; align-items: baseline; }
.name { flex: 1; font-size: 21pt; line-height: 1.3; font-weight: 700; color: #9a3412; }
.name.long { font-size: 16pt; }
h1 { max-width: 40%; font-size: 16pt; line-height: 1.3; text-align: right; }
.contacts span { display: inline-block; margin-right: 12pt; }

dl { display: flex; gap: 20pt; margin-top: 9pt; }
dl:empty { margin: 0; }
dl div { flex: none; }
dl div:first-child { flex: 1; }

.heading { margin: 11pt 0 2pt; padding: 4pt 10pt; border-radius: 5pt; background: #fff3e2; }
.heading div { display: flex; gap: 16pt; justify-content: space-between; align-items: baseline; }
h2, .heading b { font-size: 12.5pt; color: #7c2d12; }
.heading b, .figure b { flex: none; white-space: nowrap; }

.figure, .group { display: flex; align-items: baseline; padding: 2.5pt 10pt; border-top: 0.5pt solid #e7e5e4; }
.figure { gap: 16pt; justify-content: space-between; }
.figure b { font-weight: 400; }
.figure small { margin-left: 4pt; }
.subtotal { border-top-color: #a8a29e; }
.subtotal p, .subtotal b { font-weight: 700; }
.strong { border-top: 1pt solid #1c1917; }
.strong p, .strong b { font-size: 13.5pt; font-weight: 700; }
.pair { display: flex; justify-content: space-between; }
.pair .figure { width: 48.5%; }

.group h3 { flex: none; width: 22%; padding-right: 8pt; font-size: inherit; }
.group h3 small { display: inline-block; }
.group ul { flex: 1; display: flex; flex-wrap: wrap; list-style: none; }
.group li { width: 33.33%; padding: 0 6pt 0 8pt; text-indent: -8pt; }
.group li::before { content: '•'; display: inline-block; width: 8pt; text-indent: 0; color: #9a3412; }
.continued { margin-top: -2.5pt; padding-top: 0; border-top: 0; }

.opens-figures > .figure:not(.strong), .opens-groups > .group { border-top-color: #a8a29e; }
.heading + div .figure, .heading + div > .figure:not(.strong), .heading + div > .group { border-top: 0; }
.caption { padding: 7pt 10pt 1pt; font-size: inherit; color: #7c2d12; }
.note { padding: 2.5pt 10pt; }
.boxed { margin: 5pt 0; border-left: 3pt solid #9a3412; background: #fafaf9; font-weight: 700; }

footer { display: flex; gap: 20pt; margin-top: 12pt; padding: 0 10pt; }
.words { flex: 1; font-size: 10pt; }
.words h2 { font-size: 11pt; }
.closing { margin-top: 6pt; font-size: 11pt; font-weight: 700; color: #9a3412; }
.pay { flex: none; max-width: 38%; text-align: center; line-height: 1.25; }
.pay svg { display: block; width: 96pt; height: 96pt; margin: -4pt auto -2pt; }
</style>`;
