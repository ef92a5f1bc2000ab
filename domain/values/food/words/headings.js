// What a menu's headings mean in the other language, where a dish's name would only be spelt in it.
export default `
sweets sweet sweet-dishes sweet-dish गोड-पदार्थ गोड मिष्टान्न गोडधोड | vegetables vegetable sabzi भाज्या भाजी | rice rice-items भात भाताचे-प्रकार
breads bread indian-breads rotis पोळी-भाकरी | drinks beverages पेये पेय | welcome-drinks वेलकम-ड्रिंक्स स्वागत-पेये | cold-drinks थंड-पेये शीतपेये
hot-drinks hot-beverages गरम-पेये | dal dals डाळ डाळी | sides side-dishes accompaniments तोंडीलावणी | pickles लोणची | chutneys चटण्या
fasting fasting-dishes उपवासाचे-पदार्थ | lunch दुपारचे-जेवण | dinner रात्रीचे-जेवण | other others इतर | fruits फळे | fish मासे | eggs अंडी
vegetarian शाकाहारी | non-vegetarian मांसाहारी | dry-vegetables सुक्या-भाज्या | gravies curries रस्सा-भाज्या | leafy-vegetables पालेभाज्या
pulses उसळी | fried-items तळण तळणीचे-पदार्थ | main-course मुख्य-जेवण | children kids मुले | tea-and-snacks चहापान | transport वाहतूक
`;
