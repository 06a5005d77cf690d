import type { ReactElement } from 'react';

import Button from 'components/Button';
import WrapRow from 'components/WrapRow';

interface Props {
  onSelectAll: () => void;
  onSelectNone: () => void;
}

const SelectionButtons = ({
  onSelectAll,
  onSelectNone,
}: Props): ReactElement => (
  <WrapRow>
    <Button label='Select all' variant='plain' onPress={onSelectAll} />
    <Button label='Select none' variant='plain' onPress={onSelectNone} />
  </WrapRow>
);

export default SelectionButtons;
