import { View } from 'react-native';
import Glyph from './Glyph.js';
import Tappable from './Tappable.js';
import Words from './Words.js';

export default function ListRow({
    title,
    detail = null, // a second, quieter line
    value = null, // an amount or quantity at the end
    valueTone = 'ink',
    valueDetail = null, // what the value is, below it
    lead = null, // an element before the title
    action = null, // a button at the end, outside the row's own press
    onPress = null,
    checked = undefined, // true or false makes the row a checkbox
    tinted = false, // for a row that heads others
    children = null, // badges and the like, below the detail
}) {
    const isCheckbox = checked !== undefined;
    const Body = onPress ? Tappable : View;
    const pressProps = onPress && { onPress, ...(isCheckbox && { role: 'checkbox', 'aria-checked': checked }) };

    return (
        <View className={`flex-row items-center border-b border-tint ${tinted ? 'bg-tint' : 'bg-surface'}`}>
            <Body {...pressProps} className="min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2">
                {isCheckbox && <Glyph name={checked ? 'check-circle-fill' : 'circle'} size={22} />}
                {lead}
                <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
                    <View className="shrink grow basis-28">
                        <Words variant="strong">{title}</Words>
                        {!!detail && (
                            <Words variant="small" tone="muted">
                                {detail}
                            </Words>
                        )}
                        {children}
                    </View>
                    {value !== null && (
                        <View className="max-w-full items-end">
                            <Words variant="strong" tone={valueTone}>
                                {value}
                            </Words>
                            {!!valueDetail && (
                                <Words variant="small" tone="muted">
                                    {valueDetail}
                                </Words>
                            )}
                        </View>
                    )}
                </View>
                {onPress && !isCheckbox && !action && value === null && <Glyph name="chevron-right" tone="muted" />}
            </Body>
            {action && <View className="flex-row items-center gap-1 pr-2">{action}</View>}
        </View>
    );
}
