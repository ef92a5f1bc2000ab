import ButtonRow from '../../../components/ButtonRow.js';
import Tappable from '../../../components/Tappable.js';
import Words from '../../../components/Words.js';

/** Texts that fill the field above with one tap. */
export default function Suggestions({ texts, onChoose }) {
    if (texts.length === 0) return null;
    return (
        <ButtonRow>
            {texts.map((text) => (
                <Tappable
                    key={text}
                    onPress={() => onChoose(text)}
                    className="max-w-full justify-center rounded-3xl bg-tint px-4 py-1"
                >
                    <Words variant="small" tone="brand">
                        {text}
                    </Words>
                </Tappable>
            ))}
        </ButtonRow>
    );
}
