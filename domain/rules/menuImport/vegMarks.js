// Whether each dish of a menu is veg, by its name, its printed mark and its heading.
import { namesOf } from '../../values/sameName.js';
import { dietsIn, namesAnimal, namesMeat, nameTest } from '../diet.js';

const namesPlant =
    nameTest(`vegetable paneer panir soya soyabean tofu mushroom gobi gobhi aloo alu potato batata corn babycorn
    dal daal palak methi bhendi bhindi baingan vangi matar mutter peas chana chole rajma matki masoor kaju shev shevga
    hara-bhara papad roti naan chapati bhakri paratha kulcha phulka puri salad raita koshimbir solkadhi pithla sabudana
    steam-rice steamed-rice plain-rice jeera-rice curd-rice khichdi khichadi idli dosa uttapam poha pohe upma misal fries
    tomato-soup tea coffee lassi juice soda water buttermilk ice-cream kulfi jamun halwa kheer
    kothimbir masale-bhat vadi usal bhaji bhajji poli varan amti kadhi zunka bharit thecha thalipeeth vada dhokla sambar
    chutney pickle curd dahi taak shrikhand basundi jalebi modak ladoo sheera kharvas rabdi rasgulla rasmalai sharbat
    कोथिंबीर मसाले-भात वडी उसळ भाजी भजी वरण आमटी कढी झुणका भरीत ठेचा थालीपीठ वडा ढोकळा सांबार चटणी लोणचे दही श्रीखंड बासुंदी
    जिलेबी मोदक लाडू शिरा खरवस रबडी रसगुल्ला रसमलाई सरबत पुरणपोळी
    पनीर सोया* मशरूम गोबी आलू बटाट* कॉर्न डाळ दाल पालक मेथी भेंडी बैंगन वांग* मटार मटर चना छोले राजमा मटकी मसूर काजू शेव* पापड रोटी नान
    चपाती पोळी भाकरी पराठा कुलचा फुलका पुरी सॅलड सलाड रायता कोशिंबीर सोलकढी पिठल* साबुदाण* स्टीम-राईस साधा-भात जिरा-राईस खिचडी इडली
    डोसा पोहे उपमा मिसळ चहा कॉफी लस्सी ज्यूस ताक आईस्क्रीम कुल्फी गुलाबजाम* हलवा खीर`);
const isUsuallyMeat =
    nameTest(`lollipop lollypop drumstick drums sukka sukha rogan-josh tambda pandhra kalwan seekh boti
    tandoori-full tandoori-half nihari paya लॉलीपॉप लॉलिपॉप सुक्का सुके तांबडा पांढरा कालवण सीख पाया`);
const isOftenMeat =
    nameTest(`tikka kabab kebab tandoori 65 biryani pulao rassa handi kolhapuri masala curry fry chilli chilly
    crispy manchurian manchow soup noodle rice thali koliwada kadai korma bhurji momo roll platter burger pizza sandwich
    टिक्का कबाब तंदूरी बिर्याणी बिरयानी पुलाव रस्सा हंडी कोल्हापुरी मसाला करी फ्राय चिली चिल्ली क्रिस्पी मंचुरियन सूप नूडल्स राईस थाळी
    कोळीवाडा कढई भुर्जी मोमोज रोल`);

/** True for 'Veg starters', false for 'From the sea: fish', and null where a text says both or neither. */
export function vegSaidBy(text) {
    const [isVeg, isMeat] = [dietsIn(text).length > 0, namesMeat(text)];
    return isVeg === isMeat ? null : isVeg;
}

function vegOf(name, mark, { byHeading, hasMeat }, menuHasMeat) {
    const claimsVeg = dietsIn(name).length > 0;
    // Where two signs disagree, the owner decides; a named animal needs no second sign.
    if (namesAnimal(name)) return claimsVeg ? (mark ?? null) : false;
    if (claimsVeg) return mark === false ? null : true;
    if (namesMeat(name)) return (mark ?? byHeading) ? null : false;
    if (mark !== undefined) return mark;
    if (byHeading !== null) return !byHeading && namesPlant(name) ? null : byHeading;
    if (namesPlant(name)) return true;
    return hasMeat || isUsuallyMeat(name) || (menuHasMeat && isOftenMeat(name)) ? null : true;
}

const nameOf = (item) => namesOf(item).join(' ');

/**
 * Takes `[{ name, under?, items }]`, where `under` is a wider heading and an item's `mark` is its printed one. Gives each
 * item `veg`, and `veg_unsure` where the owner must choose; such a dish is never called veg.
 */
export function withVegMarks(categories) {
    const sections = categories.map(({ name, under = '', items }) => ({
        byHeading: vegSaidBy(name) ?? (namesMeat(name) ? null : vegSaidBy(under)),
        hasMeat: namesMeat(`${under} ${name}`) || items.some((item) => item.mark === false || namesMeat(nameOf(item))),
    }));
    const menuHasMeat = sections.some(({ hasMeat }) => hasMeat);
    return categories.map(({ name, items }, at) => ({
        name,
        items: items.map(({ mark, ...item }) => {
            const veg = vegOf(nameOf(item), mark, sections[at], menuHasMeat);
            return { ...item, veg: veg === true, ...(veg === null && { veg_unsure: true }) };
        }),
    }));
}
