import {Component, type PropsWithChildren} from 'react';
import {RenderErrorScreen} from './RenderErrorScreen';

export class RenderErrorBoundary extends Component<
  PropsWithChildren,
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <RenderErrorScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
