import { checkValue } from '@catering/domain/records/checkWrite.js';
import { day } from '@catering/domain/records/fields.js';
import { monthOf } from '@catering/domain/values/day.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useToday } from '../store/hooks.js';

// People type and edit links, so a parameter that cannot be read counts as absent.

const DAY = day();

export const dayIn = (parameter) => (parameter && !checkValue(DAY, parameter) ? parameter : null);

/** MonthBar's props for a screen whose link holds its month. */
export function useMonthInLink() {
    const navigation = useNavigation();
    const asked = useRoute().params?.month;
    const today = useToday();
    return {
        month: monthOf(dayIn(`${asked}-01`) ?? today),
        today,
        onChange: (month) => navigation.setParams({ month }),
    };
}
