// Customers are a first name and a surname drawn at random, written in either script. Venues are invented too.
const pairs = (text) => text.split(/,\s*/).map((pair) => pair.split(' '));

export const FIRST_NAMES = pairs(`Anjali अंजली, Sachin सचिन, Madhuri माधुरी, Prakash प्रकाश, Sneha स्नेहा, Ganesh गणेश,
    Vaishali वैशाली, Nilesh नीलेश, Archana अर्चना, Mahesh महेश, Pooja पूजा, Suresh सुरेश, Rohini रोहिणी, Amol अमोल,
    Swati स्वाती, Tushar तुषार, Manisha मनीषा, Vikram विक्रम, Ketaki केतकी, Omkar ओंकार, Smita स्मिता, Yogesh योगेश,
    Pallavi पल्लवी, Dnyaneshwar ज्ञानेश्वर, Shubhangi शुभांगी, Ravindra रवींद्र, Aarti आरती, Sandeep संदीप`);

export const SURNAMES = pairs(`Deshmukh देशमुख, Patil पाटील, Kulkarni कुलकर्णी, Jadhav जाधव, Joshi जोशी, Shinde शिंदे,
    Gaikwad गायकवाड, Deshpande देशपांडे, Chavan चव्हाण, More मोरे, Gokhale गोखले, Jagtap जगताप, Salunkhe साळुंखे,
    Kadam कदम, Bapat बापट, Sawant सावंत, Mane माने, Shirke शिर्के, Waghmare वाघमारे, Sathe साठे, Nikam निकम,
    Ghorpade घोरपडे, Sahasrabuddhe सहस्रबुद्धे, Dhumal धुमाळ, Lokhande लोखंडे, Bhide भिडे`);

const HALLS = [
    'Shubham Hall, Kothrud',
    'Gulmohar Lawns, Baner',
    'अक्षता मंगल कार्यालय, सिंहगड रस्ता',
    'Parijat Banquets, Aundh',
    'सनई लॉन्स, हडपसर',
    'Indrayani Garden, Moshi',
];
const HOMES = ['At home, Sadashiv Peth', 'Society clubhouse, Wakad', 'घरी, कर्वेनगर', 'विठ्ठल मंदिर सभागृह, धायरी'];
const OFFICES = ['Office canteen, Hinjewadi Phase 2', 'Training centre, Kharadi', 'Factory lawn, Bhosari MIDC'];

// `often` is how common the event is beside the others.
export const EVENTS = {
    wedding: { often: 2, plates: [300, 900], times: ['12:30', '13:00', '19:30'], venues: HALLS },
    engagement: { often: 2, plates: [100, 250], times: ['11:30', '18:30'], venues: HALLS },
    birthday: { often: 3, plates: [40, 120], times: ['19:00', '19:30', '20:00'], venues: HOMES },
    corporate: { often: 2, plates: [60, 300], times: ['12:30', '13:00'], venues: OFFICES },
    religious: { often: 4, plates: [50, 200], times: ['12:00', '12:30'], venues: HOMES },
    other: { often: 1, plates: [40, 150], times: ['13:00', '20:00'], venues: HOMES },
};

// The functions of a wedding: [name, days before the wedding, time, share of its headcount].
export const WEDDING_FUNCTIONS = [
    ['Haldi', 1, '19:00', 0.25],
    ['Wedding lunch', 0, '12:30', 1],
    ['Reception', 0, '19:30', 0.7],
];

export const BOOKING_NOTES = [
    'No onion or garlic.',
    '20 Jain plates, served apart.',
    'तिखट कमी ठेवा. लहान मुले जास्त आहेत.',
    'Kitchen is on the second floor, with no lift.',
    'पंगत बसवायची आहे, बुफे नको.',
];
export const EXTRA_NOTES = ['Transport', 'Live jalebi counter', 'पाण्याच्या बाटल्या', 'Extra servers'];
export const CANCEL_REASONS = ['Date postponed', 'Hall has its own caterer', 'घरगुती कारणामुळे कार्यक्रम रद्द'];
