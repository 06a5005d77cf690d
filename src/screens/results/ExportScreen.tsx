import type { ReactElement } from 'react';

import AppText from 'components/AppText';
import Button from 'components/Button';
import Card from 'components/Card';
import ScrollBody from 'components/ScrollBody';
import SegmentPicker from 'components/SegmentPicker';
import { useSettings } from 'hooks/common/useSettings';
import {
  useExportScreen,
  type ExportFormat,
} from 'hooks/results/useExportScreen';
import CatalogStatus from 'screens/common/CatalogStatus';
import FormatChoices, {
  GPX_CHOICE,
  KML_CHOICE,
  type FormatChoice,
} from 'screens/common/FormatChoices';
import StackPage from 'screens/common/StackPage';
import type { StackScreenProps } from 'types/navigation';
import { settingsSchema } from 'types/settings';

const ROUTE_FILE_CHOICES: FormatChoice<ExportFormat>[] = [
  GPX_CHOICE,
  KML_CHOICE,
  {
    format: 'fpl',
    title: 'Garmin FPL',
    caption: 'For panel navigators and flight apps',
  },
];

const ExportScreen = ({ route }: StackScreenProps<'Export'>): ReactElement => {
  const exporter = useExportScreen(route.params.resultId);
  const { settings, changeSettings } = useSettings();

  return (
    <StackPage title='Export'>
      {exporter ? (
        <ScrollBody>
          <Card>
            <AppText role='heading' variant='heading'>
              Nav log
            </AppText>
            <AppText variant='caption'>
              Legs, fuel and airports to print, with blank columns to fill in.
            </AppText>
            <SegmentPicker
              label='Paper size'
              options={settingsSchema.shape.paperSize.options}
              optionLabels={{ A5: 'A5 kneeboard' }}
              value={settings.paperSize}
              onChange={(paperSize) => changeSettings({ paperSize })}
            />
            <Button
              label='Export PDF'
              isBusy={exporter.busyFormat === 'pdf'}
              onPress={() => exporter.exportResult('pdf')}
            />
          </Card>
          <FormatChoices
            title='Route file'
            note='Files and the route string hold the points from departure to destination, without landings or the alternate.'
            choices={ROUTE_FILE_CHOICES}
            busyFormat={exporter.busyFormat}
            onChoose={exporter.exportResult}
          />
          <Card>
            <AppText role='heading' variant='heading'>
              Route string
            </AppText>
            <AppText selectable>{exporter.routeText}</AppText>
            <AppText variant='caption'>
              Hold the text to copy it. “Type route” reads it back.
            </AppText>
            <Button
              label='Share route string'
              variant='outlined'
              isBusy={exporter.busyFormat === 'txt'}
              onPress={() => exporter.exportResult('txt')}
            />
          </Card>
        </ScrollBody>
      ) : (
        <CatalogStatus />
      )}
    </StackPage>
  );
};

export default ExportScreen;
