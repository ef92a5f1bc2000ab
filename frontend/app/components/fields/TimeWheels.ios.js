import { timeOf } from '@catering/domain/values/day.js';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useLanguage } from '../../i18n/useLanguage.js';
import { usePalette } from '../../theme/palette.js';

export default function TimeWheels({ value, onChange }) {
    const { language } = useLanguage();
    const { colors } = usePalette();
    return (
        <DateTimePicker
            mode="time"
            display="spinner"
            locale={`${language}-IN`}
            textColor={colors.ink}
            value={new Date(`2000-01-01T${value}:00`)}
            onValueChange={(event, date) => onChange(timeOf(date))}
        />
    );
}
