import type { ReactElement } from 'react';

import InputBox from 'components/form/InputBox';
import IconAction from 'components/IconAction';
import { MAX_SEARCH_CHARACTERS } from 'constants/limits';

interface Props {
  label: string;
  query: string;
  isAutoFocused?: boolean;
  testID?: string;
  onChange: (query: string) => void;
}

const QueryInput = ({
  label,
  query,
  isAutoFocused,
  testID,
  onChange,
}: Props): ReactElement => (
  <InputBox
    label={label}
    placeholder='Search'
    icon='search-outline'
    value={query}
    onChangeText={onChange}
    maxLength={MAX_SEARCH_CHARACTERS}
    autoFocus={isAutoFocused}
    autoCapitalize='none'
    enterKeyHint='search'
    testID={testID}
    action={
      query !== '' && (
        <IconAction
          icon='close-circle'
          color='secondary'
          label='Clear search'
          onPress={() => onChange('')}
        />
      )
    }
  />
);

export default QueryInput;
