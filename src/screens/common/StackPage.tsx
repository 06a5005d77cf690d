import type { ReactElement } from 'react';

import Page, { type PageProps } from 'components/Page';
import { useStackNavigation } from 'hooks/common/useStackNavigation';

type Props = Omit<PageProps, 'onBack' | 'isTab'>;

const StackPage = (props: Props): ReactElement => (
  <Page {...props} onBack={useStackNavigation().goBack} />
);

export default StackPage;
