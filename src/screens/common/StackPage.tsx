import type { ReactElement } from 'react';

import PageFrame, { type PageFrameProps } from 'components/PageFrame';
import { useStackNavigation } from 'hooks/common/useStackNavigation';

type Props = Omit<PageFrameProps, 'onBack' | 'isTab'>;

const StackPage = (props: Props): ReactElement => (
  <PageFrame {...props} onBack={useStackNavigation().goBack} />
);

export default StackPage;
