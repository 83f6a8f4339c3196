import { http } from './http';
import { httpStore, type StoreAddress } from './httpStore';

/** The store that `npm run dev` shares between devices. */
export const loopbackStore = (address: StoreAddress) => httpStore(http, address);
