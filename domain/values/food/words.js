// Each entry is one word in its usual spellings; the first in each script is the one that is offered.
export default `
shev sev शेव | bhaji भाजी | bhaji bhajji भजी | veg व्हेज वेज | kolhapuri कोल्हापुरी | cheese चीज | dosa डोसा | butter बटर
paneer पनीर | masala मसाला | rice राईस | chicken चिकन | mutton मटण मटन | dal डाळ दाल | batata बटाटा | soup सूप
`;
