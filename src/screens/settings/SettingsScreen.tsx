import type { ReactElement } from 'react';

import Icon from 'components/Icon';
import ItemGroup from 'components/ItemGroup';
import ListItem, { type ListItemProps } from 'components/ListItem';
import PageFrame from 'components/PageFrame';
import ScrollBody from 'components/ScrollBody';
import Spinner from 'components/Spinner';
import { AIRPORT_CREDITS, MAGNETIC_MODEL_CREDIT } from 'constants/legal';
import { FREE_CALCULATION_LIMIT } from 'constants/limits';
import { formatDate } from 'formats/figures';
import { useFilePicker } from 'hooks/common/useFilePicker';
import { useSettings } from 'hooks/common/useSettings';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { useSettingsScreen } from 'hooks/settings/useSettingsScreen';
import StorageNotices from 'screens/common/StorageNotices';
import InlineChoice from 'screens/settings/InlineChoice';
import type { CalculationAccess } from 'types/entitlement';
import { settingsSchema } from 'types/settings';
import { formatInteger } from 'utils/text';

const ACCESS_LABELS: Record<CalculationAccess['kind'], string> = {
  free: 'Free',
  subscribed: 'Subscribed',
  lifetime: 'Lifetime',
  expired: 'Subscription expired',
  unverified: 'Subscription not confirmed',
};

interface Section {
  title: string;
  items: ((ListItemProps & { isBusy?: boolean }) | false)[];
}

const chevron = <Icon name='chevron-forward' size={18} />;

const SettingsScreen = (): ReactElement => {
  const navigation = useStackNavigation();
  const model = useSettingsScreen();
  const { settings, changeSettings } = useSettings();
  const pickBackupFile = useFilePicker('RestorePreview');

  const sections: Section[] = [
    {
      title: 'Purchases',
      items: [
        { title: 'Status', value: ACCESS_LABELS[model.access.kind] },
        {
          title: 'Free calculations used',
          value: `${model.freeCalcsUsed} of ${FREE_CALCULATION_LIMIT}`,
        },
        !model.isUnlocked && {
          title: 'Unlock unlimited calculations',
          onPress: () =>
            navigation.navigate('Paywall', { hasPendingCalculation: false }),
        },
        {
          title: 'Restore purchases',
          isBusy: model.isRestoringPurchases,
          onPress: model.restoreFromStore,
        },
      ],
    },
    {
      title: 'Your data',
      items: [
        {
          title: 'Back up',
          isBusy: model.isBackingUp,
          onPress: model.shareBackup,
        },
        { title: 'Restore from backup', onPress: pickBackupFile },
        { title: 'Restore presets', onPress: model.restoreMissingPresets },
      ],
    },
    {
      title: 'About',
      items: [
        {
          title: 'Airport data edition',
          value: formatDate(model.edition.date),
        },
        { title: 'Airports', value: formatInteger(model.edition.airportCount) },
        {
          title: 'View disclaimer',
          onPress: () => navigation.navigate('Disclaimer'),
        },
      ],
    },
    {
      title: 'Credits',
      items: [
        {
          title: 'Airport data',
          caption: AIRPORT_CREDITS[model.edition.source],
        },
        { title: 'Magnetic variation', caption: MAGNETIC_MODEL_CREDIT },
      ],
    },
  ];

  return (
    <PageFrame isTab title='Settings'>
      <ScrollBody>
        <StorageNotices />
        <ItemGroup title='Preferences'>
          <InlineChoice
            label='Distance unit'
            options={settingsSchema.shape.distanceUnit.options}
            value={settings.distanceUnit}
            onChange={(distanceUnit) => changeSettings({ distanceUnit })}
          />
          <InlineChoice
            label='Appearance'
            options={settingsSchema.shape.appearance.options}
            optionLabels={{ system: 'System', light: 'Light', dark: 'Dark' }}
            value={settings.appearance}
            onChange={(appearance) => changeSettings({ appearance })}
          />
          <ListItem
            title='Default aircraft'
            caption='Selected for each new plan'
            value={model.defaultAircraft?.name ?? 'None'}
            trailing={chevron}
            onPress={model.chooseDefaultAircraft}
          />
        </ItemGroup>
        {sections.map(({ title, items }) => (
          <ItemGroup key={title} title={title}>
            {items.map(
              (item) =>
                item && (
                  <ListItem
                    key={item.title}
                    {...item}
                    trailing={
                      item.isBusy ? <Spinner /> : item.onPress && chevron
                    }
                  />
                ),
            )}
          </ItemGroup>
        ))}
      </ScrollBody>
    </PageFrame>
  );
};

export default SettingsScreen;
