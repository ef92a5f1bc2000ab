// An ingredient is [English, Marathi, unit, reorder level]. Only those with a reorder level are kept in the godown.
// `share` is the part of an event's price that the vendor bills.
export const VENDORS = [
    {
        name: 'Shri Samarth Kirana',
        supplies: 'Grain, pulses, oil and spices',
        share: 0.2,
        ingredients: [
            ['Rice', 'तांदूळ', 'kg', 50],
            ['Basmati rice', 'बासमती तांदूळ', 'kg', 25],
            ['Wheat flour', 'कणीक', 'kg', 40],
            ['Toor dal', 'तूर डाळ', 'kg', 20],
            ['Chana dal', 'हरभरा डाळ', 'kg', 15],
            ['Besan', 'बेसन', 'kg', 10],
            ['Sugar', 'साखर', 'kg', 30],
            ['Jaggery', 'गूळ', 'kg', 15],
            ['Oil', 'तेल', 'L', 45],
            ['Goda masala', 'गोडा मसाला', 'g', 1500],
            ['Jowar flour', 'ज्वारीचे पीठ', 'kg'],
            ['Rice flour', 'तांदळाचे पीठ', 'kg'],
            ['Poha', 'पोहे', 'kg'],
            ['Matki', 'मटकी', 'kg'],
            ['Peanuts', 'शेंगदाणे', 'kg'],
            ['Cardamom', 'वेलची', 'g'],
            ['Kokum', 'आमसूल', 'g'],
            ['Tea powder', 'चहा पावडर', 'g'],
            ['Papad', 'पापड', 'pcs'],
        ],
    },
    {
        name: 'मावळ भाजीपाला',
        supplies: 'भाजीपाला, कांदा-बटाटा, नारळ',
        share: 0.1,
        ingredients: [
            ['Onion', 'कांदा', 'kg'],
            ['Potato', 'बटाटा', 'kg'],
            ['Tomato', 'टोमॅटो', 'kg'],
            ['Brinjal', 'वांगी', 'kg'],
            ['Cucumber', 'काकडी', 'kg'],
            ['Coriander', 'कोथिंबीर', 'kg'],
            ['Mixed vegetables', 'मिश्र भाज्या', 'kg'],
            ['Coconut', 'नारळ', 'pcs'],
        ],
    },
    {
        name: 'Kamdhenu Dairy',
        supplies: 'Milk, paneer, chakka and ghee',
        share: 0.16,
        ingredients: [
            ['Ghee', 'तूप', 'kg', 8],
            ['Milk', 'दूध', 'L'],
            ['Curd', 'दही', 'kg'],
            ['Paneer', 'पनीर', 'kg'],
            ['Chakka', 'चक्का', 'kg'],
            ['Khoa', 'खवा', 'kg'],
        ],
    },
    {
        name: 'Sahyadri Chicken and Mutton',
        supplies: 'Chicken and mutton',
        share: 0.02,
        ingredients: [
            ['Chicken', 'चिकन', 'kg'],
            ['Mutton', 'मटण', 'kg'],
        ],
    },
    { name: 'मोरया मंडप व भांडी', supplies: 'भांडी, टेबल-खुर्च्या भाड्याने', share: 0.06, ingredients: [] },
];

// [name, role, daily rate, active]
export const STAFF = [
    ['Dattatray Gurav', 'Head cook', 2500, true],
    ['शंकर माळी', 'आचारी', 1800, true],
    ['Sunita Kamble', 'Cook', 1200, true],
    ['मंगल शेलार', 'मदतनीस', 700, true],
    ['Akshay Thorat', 'Server', 800, true],
    ['Rohit Bhosale', 'Server', 800, true],
    ['Imran Mulani', 'Driver', 1000, true],
    ['Baban Kale', 'Helper', 600, false],
];
