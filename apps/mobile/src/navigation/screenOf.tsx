import {
  createElement,
  startTransition,
  useEffect,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { Platform } from 'react-native';

import { Loading } from '../components/Loading';
import { Unhurried } from '../components/Unhurried';
import { SignInScreen } from '../screens/account/SignInScreen';
import { PortfolioScreen } from '../screens/portfolio/PortfolioScreen';
import type { LATER_SCREENS, LaterName } from './laterScreens';
import type { RouteName, ScreenProps } from './routes';

let loaded: typeof LATER_SCREENS | undefined;

async function load() {
  const chunk = await import('./laterScreens');
  loaded = chunk.LATER_SCREENS;
  return chunk;
}

/** If this fails, the first screen that is needed tries again and shows its own failure. */
export function Preloading() {
  const [rehearsal, setRehearsal] = useState<ReactNode>();
  useEffect(() => {
    const life = new AbortController();
    async function preload() {
      const chunk = await load();
      await chunk.warmUpLibraries(life.signal);
      if (Platform.OS === 'web') setRehearsal(createElement(chunk.rehearsal()));
    }
    preload().catch(() => {});
    return () => life.abort();
  }, []);
  return rehearsal;
}

function LaterScreen(props: ScreenProps<LaterName>) {
  const [screens, setScreens] = useState(loaded);
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => {
    if (!screens) load().then(() => startTransition(() => setScreens(loaded)), setFailure);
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
