import type { Landmarks } from '../landmarks';
import { chooseRegister } from '../steps';
import { onFrom, onPhone, see, stopsIn } from '../stop';

const stop = stopsIn<Landmarks>();

const REGISTER = `Ref,Block,Level,Location,Substrate,FR,Date
OLD-1,Block A,GF,Riser 1,Blockwork,60,14/03/2019
OLD-2,Block A,GF,Bin store,Concrete,1hr,15/03/2019
OLD-3,Block A,L01,Lobby,Plasterboard,EI 60,31/02/2019`;

const DOUBTFUL = `Ref,Location,Date
C2-0002,Riser 1,03/04/2019
OLD-9,Bin store,05/04/2019`;

export const importStops = [
  stop(
    'import-earlier',
    'Import',
    (at) => ({ siteId: at.issue.siteId }),
    see('Imports on this site'),
  ),
  stop('import', 'Import', (at) => at.site),
  onFrom('import-columns', chooseRegister(REGISTER), see('Where each column goes')),
  onFrom('import-column-match', 'Location'),
  onFrom('import-values', 'Close', 'Values'),
  onFrom('import-preview', onPhone('Preview')),
  onFrom('import-ended', 'Import 2 items', see('2 items imported')),
  onFrom('import-undo', 'Undo'),
  onFrom(
    'import-refused',
    'Delete 2 items',
    chooseRegister(' '),
    see('Old register.csv'),
    (_page, _scene, device) => device.waitForSync(),
  ),
  onFrom(
    'import-questions',
    chooseRegister(DOUBTFUL),
    onPhone('Preview'),
    see('Which is meant?'),
    see('Already on this site'),
  ),
];
