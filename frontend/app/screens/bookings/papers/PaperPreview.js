import { View } from 'react-native';
import Panel from '../../../components/Panel.js';
import Words from '../../../components/Words.js';

const BOLD = /^\*(.+)\*$/;

/** A paper's text as a chat will show it. */
export default function PaperPreview({ text }) {
    return (
        <Panel>
            {text.split('\n\n').map((paragraph, place) => (
                <View key={place}>
                    {paragraph.split('\n').map((line, row) => (
                        <Words key={row} variant={BOLD.test(line) ? 'strong' : 'body'}>
                            {line.replace(BOLD, '$1')}
                        </Words>
                    ))}
                </View>
            ))}
        </Panel>
    );
}
