import { Component, type ReactNode } from 'react';

import EmptyNotice from 'components/EmptyNotice';
import PageFrame from 'components/PageFrame';
import ScrollBody from 'components/ScrollBody';

interface Props {
  children: ReactNode;
}

interface State {
  hasCrashed: boolean;
}

/** Catches render errors. It sits below the store, so remounting its children loses no record. */
class CrashRecovery extends Component<Props, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <PageFrame title='Legwork'>
        <ScrollBody>
          <EmptyNotice
            icon='construct-outline'
            tone='critical'
            title='Something went wrong'
            caption='This screen could not be shown. Your route, waypoints and aircraft are unchanged.'
            action={{
              label: 'Back to Plan',
              onPress: () => this.setState({ hasCrashed: false }),
            }}
          />
        </ScrollBody>
      </PageFrame>
    );
  }
}

export default CrashRecovery;
