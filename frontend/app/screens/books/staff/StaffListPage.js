import { useMemo } from 'react';
import ListRow from '../../../components/ListRow.js';
import Tag from '../../../components/Tag.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import ListPage from '../../../pages/ListPage.js';
import useByName from '../../../pages/useByName.js';

const textsOf = ({ name, role, phone }) => [name, role, phone];

export default function StaffListPage({ navigation }) {
    const { t, format } = useLanguage();
    const staff = useByName('staff');
    const activeFirst = useMemo(
        () => [...staff.filter(({ active }) => active), ...staff.filter(({ active }) => !active)],
        [staff],
    );

    return (
        <ListPage
            title={t('staff.title')}
            rows={activeFirst}
            search={{ textsOf }}
            empty={{ icon: 'id-badge', title: t('staff.none'), hint: t('staff.noneHint') }}
            add={{ title: t('staff.add'), onPress: () => navigation.navigate('NewStaff') }}
            renderRow={(member) => (
                <ListRow
                    title={member.name}
                    detail={format.offered(member.role)}
                    value={format.money(member.daily_rate)}
                    valueDetail={t('staff.dailyRate')}
                    onPress={() => navigation.navigate('Staff', { staffId: member.id })}
                >
                    {!member.active && <Tag title={t('staff.inactive')} icon="archive" />}
                </ListRow>
            )}
        />
    );
}
