import { Component, memo, type ReactElement, type ReactNode } from 'react';
import { useAd } from '@/lib/hooks/use-ads';

/** A banner that throws must not take the board down with it. */
class CollapseOnError extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true });

  render(): ReactNode {
    return this.state.failed ? null : this.props.children;
  }
}

export const AdBanner = memo(function AdBanner(): ReactElement | null {
  const ad = useAd();
  if (!ad) return null;
  return (
    <CollapseOnError>
      <ad.Banner />
    </CollapseOnError>
  );
});
