// Model-written: what a kirana list has beside the ingredients that recipes use. The format is described in vocabulary.js.
export default `
groundnut-oil peanut-oil शेंगदाणा-तेल शेंगदाण्याचे-तेल | sunflower-oil सूर्यफूल-तेल | coconut-oil खोबरेल-तेल | mustard-oil मोहरीचे-तेल
soybean-oil सोयाबीन-तेल | sesame-oil तिळाचे-तेल | palm-oil पामतेल | rock-salt सैंधव-मीठ | powder पूड पावडर
`;
