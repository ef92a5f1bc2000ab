import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage.js';
import { usePalette } from '../../theme/palette.js';
import FieldFrame from './FieldFrame.js';

const twoDigits = (count, from = 0) =>
    Array.from({ length: count }, (_, i) => String((from + i) % count).padStart(2, '0'));
const HOURS = twoDigits(24, 5);
const MINUTES = twoDigits(60);

// Android's clock dialog takes neither the app's language nor its theme, so Android shares these lists with the web.
export default function TimeWheels({ value, onChange }) {
    const { t, format } = useLanguage();
    const { colors } = usePalette();
    const [hour, minute] = value.split(':');
    const look = { color: colors.ink, backgroundColor: colors.surface, fontFamily: 'Mukta-Regular', fontSize: 17 };

    const wheel = (label, chosen, options, titleOf, timeOf) => (
        <FieldFrame label={label}>
            <View className="overflow-hidden rounded-full border border-outline bg-surface px-3">
                <Picker
                    aria-label={label}
                    mode="dropdown"
                    selectedValue={chosen}
                    onValueChange={(option) => onChange(timeOf(option))}
                    dropdownIconColor={colors.brand}
                    style={{ ...look, minHeight: 48, borderWidth: 0 }}
                >
                    {options.map((option) => (
                        <Picker.Item key={option} value={option} label={titleOf(option)} style={look} />
                    ))}
                </Picker>
            </View>
        </FieldFrame>
    );

    return (
        <>
            {wheel(
                t('common.hour'),
                hour,
                HOURS,
                (option) => format.time(`${option}:${minute}`),
                (option) => `${option}:${minute}`,
            )}
            {wheel(t('common.minutes'), minute, MINUTES, format.digits, (option) => `${hour}:${option}`)}
        </>
    );
}
