// A dish is [English, Marathi, price a plate, recipe for 100 plates]. Two have no recipe yet, as on any real menu.
export const CATEGORIES = [
    {
        names: ['Snacks and drinks', 'नाश्ता व पेये'],
        dishes: [
            ['Kande Pohe', 'कांदे पोहे', 30, { Poha: 6, Onion: 3, Oil: 1.2, Peanuts: 0.8 }],
            ['Batata Vada', 'बटाटा वडा', 25, { Potato: 9, Besan: 2.5, Oil: 3 }],
            ['Kothimbir Vadi', 'कोथिंबीर वडी', 30, { Coriander: 3, Besan: 3, Oil: 2 }],
            ['Alu Vadi', 'अळू वडी', 30, {}],
            ['Masala Tea', 'मसाला चहा', 15, { Milk: 6, Sugar: 1.2, 'Tea powder': 350 }],
            ['Solkadhi', 'सोलकढी', 25, { Coconut: 15, Kokum: 400 }],
            ['Mattha', 'मठ्ठा', 15, { Curd: 6, Coriander: 0.2 }],
        ],
    },
    {
        names: ['Vegetables', 'भाज्या'],
        dishes: [
            ['Batata Bhaji', 'बटाटा भाजी', 30, { Potato: 10, Onion: 2, Oil: 1 }],
            ['Matki Usal', 'मटकी उसळ', 35, { Matki: 3.5, Onion: 2, Oil: 0.8, 'Goda masala': 150 }],
            ['Bharli Vangi', 'भरली वांगी', 45, { Brinjal: 9, Peanuts: 1.5, Oil: 1.5, 'Goda masala': 200 }],
            ['Paneer Butter Masala', 'पनीर बटर मसाला', 75, { Paneer: 5, Tomato: 5, Onion: 3, Ghee: 0.8 }],
            ['Veg Kolhapuri', 'व्हेज कोल्हापुरी', 55, { 'Mixed vegetables': 9, Onion: 3, Tomato: 2, Oil: 1.5 }],
        ],
    },
    {
        names: ['Rice and dal', 'भात व आमटी'],
        dishes: [
            ['Varan Bhat', 'वरण भात', 40, { Rice: 6, 'Toor dal': 2.5, Ghee: 0.5 }],
            ['Masale Bhat', 'मसाले भात', 45, { Rice: 7, 'Mixed vegetables': 3, Oil: 1, 'Goda masala': 250 }],
            ['Jeera Rice', 'जिरा राईस', 40, { 'Basmati rice': 7, Ghee: 0.6 }],
            ['Veg Pulao', 'व्हेज पुलाव', 55, { 'Basmati rice': 7, 'Mixed vegetables': 4, Ghee: 0.8 }],
            ['Dal Tadka', 'दाल तडका', 35, { 'Toor dal': 3, Tomato: 1.5, Onion: 1, Oil: 0.5 }],
            ['Katachi Amti', 'कटाची आमटी', 20, { 'Chana dal': 1, Jaggery: 0.3, 'Goda masala': 150 }],
        ],
    },
    {
        names: ['Breads', 'पोळी व पुरी'],
        dishes: [
            ['Puri', 'पुरी', 25, { 'Wheat flour': 7, Oil: 4 }],
            ['Chapati', 'पोळी', 20, { 'Wheat flour': 8, Oil: 0.8 }],
            ['Jowar Bhakri', 'ज्वारीची भाकरी', 25, { 'Jowar flour': 10 }],
        ],
    },
    {
        names: ['Sweets', 'गोड पदार्थ'],
        dishes: [
            ['Puran Poli', 'पुरणपोळी', 60, { 'Chana dal': 5, Jaggery: 5, 'Wheat flour': 3, Ghee: 1.5 }],
            ['Shrikhand', 'श्रीखंड', 50, { Chakka: 6, Sugar: 5, Cardamom: 30 }],
            ['Basundi', 'बासुंदी', 65, { Milk: 25, Sugar: 2.2, Cardamom: 25 }],
            ['Gulab Jamun', 'गुलाबजाम', 40, { Khoa: 3, Sugar: 5, Oil: 2 }],
            ['Ukadiche Modak', 'उकडीचे मोदक', 70, { 'Rice flour': 5, Coconut: 25, Jaggery: 4, Cardamom: 30 }],
            ['Jalebi', 'जिलबी', 35, {}],
        ],
    },
    {
        names: ['Sides', 'तोंडी लावणे'],
        dishes: [
            ['Koshimbir', 'कोशिंबीर', 15, { Cucumber: 4, Curd: 2, Peanuts: 0.4 }],
            ['Papad', 'पापड', 10, { Papad: 110, Oil: 1 }],
        ],
    },
    {
        names: ['Non-veg', 'मांसाहारी'],
        veg: false,
        dishes: [
            ['Chicken Sukka', 'चिकन सुक्का', 140, { Chicken: 18, Onion: 5, Coconut: 8, Oil: 2 }],
            ['Mutton Tambda Rassa', 'मटण तांबडा रस्सा', 210, { Mutton: 14, Onion: 5, Coconut: 6, Oil: 2 }],
            ['Chicken Biryani', 'चिकन बिर्याणी', 160, { Chicken: 15, 'Basmati rice': 10, Curd: 3, Ghee: 1.5 }],
        ],
    },
];

// Each costs a little less than its dishes would one by one.
export const PACKAGES = [
    {
        names: ['Maharashtrian Thali', 'महाराष्ट्रीयन थाळी'],
        price: 220,
        suits: ['religious', 'engagement', 'other'],
        dishes: ['Batata Bhaji', 'Matki Usal', 'Varan Bhat', 'Puri', 'Shrikhand', 'Alu Vadi', 'Koshimbir'],
    },
    {
        names: ['Wedding Feast', 'लग्नाची पंगत'],
        price: 380,
        suits: ['wedding'],
        dishes: [
            'Kothimbir Vadi',
            'Paneer Butter Masala',
            'Bharli Vangi',
            'Varan Bhat',
            'Masale Bhat',
            'Puri',
            'Basundi',
            'Puran Poli',
            'Mattha',
        ],
    },
    {
        names: ['Party Buffet', 'पार्टी बुफे'],
        price: 250,
        suits: ['birthday', 'corporate', 'engagement'],
        dishes: ['Paneer Butter Masala', 'Veg Kolhapuri', 'Jeera Rice', 'Dal Tadka', 'Chapati', 'Gulab Jamun'],
    },
    {
        names: ['Kolhapuri Non-veg', 'कोल्हापुरी मांसाहारी'],
        price: 420,
        suits: ['birthday', 'other'],
        dishes: ['Chicken Sukka', 'Mutton Tambda Rassa', 'Jowar Bhakri', 'Jeera Rice', 'Solkadhi'],
    },
];
