// Names as people might type them, each with the dish that it should lead to. Model-written.
const SAME = `
panir butter masala, पनिर बटर मसाला, paneer makhni, Paneer Butter Masala (Spl) = Paneer butter masala
palak panir, पालक पनिर, paalak paneer = Palak paneer
mutter paneer, मटर पनीर, paneer mattar = Matar paneer
kadhai panner, कडाई पनीर = Kadai paneer
puranpoli, pooran poli, पुरण पोळी, पुरनपोली = Puran poli
shreekhand, srikhand, श्रिखंड = Shrikhand
gulabjamun, gulab jaamun, गुलाबजामून = Gulab jamun
jilebi, jalebee, जलेबी = Jalebi
basundhi, बासूंदी = Basundi
masalebhat, masale bhaat, मसालेभात, मसाला भात = Masale bhat
zeera rice, jira rice, जीरा राइस = Jeera rice
veg pulav, vegetable pulaav, वेज पुलाव = Veg pulao
chiken biriyani, चिकन बिर्यानी, chicken briyani = Chicken biryani
matan rassa, मटन रस्सा = Mutton rassa
daal tadaka, dal tarka, डाळ तडका = Dal tadka
dalfry, डाल फ्राय = Dal fry
chapathi, chappati, चपात्या = Chapati
poori, पुऱ्या = Puri
bharleli vangi, भरलेली वांगी, bharli wangi = Bharli vangi
matkichi usal, मटकी उसळ = Matki usal
kothambir wadi, कोथिंबिरीची वडी = Kothimbir vadi
aluwadi, आळू वडी = Alu vadi
shabudana khichadi, साबुदाण्याची खिचडी = Sabudana khichdi
kande pohe, कांदापोहे = Kanda poha
pavbhaji, pao bhaaji, पाव भाजी = Pav bhaji
wada pav, वडा पाव = Vada pav
gajar ka halwa, गाजराचा हलवा, gajar halva = Gajar halwa
sol kadi, सोल कढी = Solkadhi
veg manchuriyan, वेज मंच्युरियन = Veg Manchurian
haka noodels, हक्का नुडल्स = Hakka noodles
idly, इडल्या = Idli
mendu wada, meduvada = Medu vada
sambhar, सांभार = Sambar
icecream, आइसक्रीम = Ice cream
rasmalaai, ras malai, रस मलाई = Rasmalai
veg kolhapoori, वेज कोल्हापूरी = Veg Kolhapuri
chhole bhatura, छोले भटूरे = Chole bhature
tandoori rotti, तंदूर रोटी = Tandoori roti
ukdiche modak, उकडिचे मोदक = Ukadiche modak
tambada rasa, तांबडा रसा = Tambda rassa`;

export const SPELLINGS = SAME.trim()
    .split('\n')
    .flatMap((line) => {
        const [typed, dish] = line.split(' = ');
        return typed.split(', ').map((name) => ({ name, dish }));
    });
