import ChipRow from '../../../components/ChipRow.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import HeaderPill from '../../../pages/HeaderPill.js';
import CategoryList from './CategoryList.js';
import DishList from './DishList.js';
import MenuActions from './MenuActions.js';
import PackageList from './PackageList.js';

const LISTS = { categories: CategoryList, items: DishList, packages: PackageList };

export default function MenuPage({ navigation, route }) {
    const { t } = useLanguage();
    const tab = route.params?.tab in LISTS ? route.params.tab : 'items';
    const List = LISTS[tab];
    const tabs = (
        <ChipRow
            role="tab"
            scrolls
            label={t('menu.title')}
            options={Object.keys(LISTS).map((value) => ({ value, title: t(`menu.tab.${value}`) }))}
            value={tab}
            onChange={(chosen) => navigation.setParams({ tab: chosen })}
        />
    );
    const upload = (
        <HeaderPill icon="device-camera" title={t('ai.menuUpload')} onPress={() => navigation.navigate('MenuUpload')} />
    );
    return <List title={t('menu.title')} tabs={tabs} header={<MenuActions />} actions={upload} />;
}
