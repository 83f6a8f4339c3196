import { createElement, startTransition, useEffect, useState, type ComponentType } from 'react';

import { Loading } from '../components/Loading';
import { Unhurried } from '../components/Unhurried';
import { SignInScreen } from '../screens/account/SignInScreen';
import { PortfolioScreen } from '../screens/portfolio/PortfolioScreen';
import type { LaterName } from './laterScreens';
import { loadedScreens, loadLaterScreens } from './preloading';
import type { RouteName, ScreenProps } from './routes';

function LaterScreen(props: ScreenProps<LaterName>) {
  const [screens, setScreens] = useState(loadedScreens);
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => {
    if (screens) return;
    loadLaterScreens().then(() => startTransition(() => setScreens(loadedScreens)), setFailure);
  }, [screens]);
  if (failure) throw failure;
  return screens ? createElement(screens[props.route.name](), props) : <Loading />;
}

const unhurried = (screen: ComponentType) =>
  function UnhurriedScreen(props: object) {
    return <Unhurried>{createElement(screen, props)}</Unhurried>;
  };

const Portfolio = unhurried(PortfolioScreen);
const Later = unhurried(LaterScreen as ComponentType);

/** Only the two screens that the app opens on are in a browser's first load. */
export function screenOf(name: RouteName) {
  if (name === 'Portfolio') return Portfolio;
  return name === 'SignIn' ? (SignInScreen as ComponentType) : Later;
}
