import { Fragment, type ReactElement } from 'react';

import AppText from 'components/AppText';
import Card from 'components/Card';
import Divider from 'components/Divider';
import Tag from 'components/Tag';
import WrapRow from 'components/WrapRow';
import type { HeadwindRow } from 'formats/report/report';

interface Props {
  rows: HeadwindRow[];
}

const HeadwindTable = ({ rows }: Props): ReactElement => (
  <Card isOutlined>
    <AppText role='heading' variant='heading'>
      What a headwind would cost
    </AppText>
    <AppText variant='caption'>
      ETE and required fuel with a steady headwind on every leg. Not part of the
      figures above.
    </AppText>
    {rows.map(({ wind, ete, requiredFuel, isFuelExceeded }) => (
      <Fragment key={wind}>
        <Divider />
        <WrapRow isSpread>
          <WrapRow>
            <AppText variant='figure'>{wind}</AppText>
            {isFuelExceeded && <Tag label='exceeds fuel' tone='critical' />}
          </WrapRow>
          <AppText variant='figure' color={isFuelExceeded ? 'critical' : 'ink'}>
            {ete} · {requiredFuel}
          </AppText>
        </WrapRow>
      </Fragment>
    ))}
  </Card>
);

export default HeadwindTable;
