import { Screen } from '../../components/Screen';

export function PortfolioScreen() {
  return <Screen title="Portfolio" />;
}
