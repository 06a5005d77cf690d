import type { ComponentProps, ReactElement } from 'react';

import Banner from 'components/Banner';
import Button from 'components/Button';

interface Props extends ComponentProps<typeof Button> {
  error?: string;
}

/** A screen's main button, with the reason for its last failure. */
const SubmitBar = ({ error, ...buttonProps }: Props): ReactElement => (
  <>
    {error !== undefined && <Banner tone='critical' title={error} />}
    <Button {...buttonProps} />
  </>
);

export default SubmitBar;
