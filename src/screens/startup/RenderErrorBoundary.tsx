import {Component} from 'react';
import type {ReactNode} from 'react';
import {CenteredScreen} from '../../components/layout';
import {Button, MessageCard} from '../../components/ui';

interface Props {
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

/** Replaces a screen that throws while rendering. The store and its commit queue stay as they are. */
export class RenderErrorBoundary extends Component<Props, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <CenteredScreen>
        <MessageCard
          icon="TriangleAlert"
          tone="warning"
          title="Something went wrong"
          message="This screen could not be shown. Everything you saved is still in your archive.">
          <Button
            label="Back to Overview"
            icon="RotateCcw"
            onPress={() => this.setState({hasError: false})}
          />
        </MessageCard>
      </CenteredScreen>
    );
  }
}
