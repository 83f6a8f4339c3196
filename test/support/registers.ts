/** A register with a contractor's usual habits. Row 10 cannot be read. */
export const OLD_REGISTER = `Fire stopping register;;;;;;;;;;;

Ref/Pin No;Block;Floor;Location;Substrate;Services;Size;Product;FR;Installer;Date;Comments
001;Main building;GF;Riser 1;blockwork;2no 110 PVC + tray;300x200;Double batt, acrylic;EI60;Demo Fitter;03/04/2024;Resealed
002;ditto;G;Café;Plasterboard;12 cables;110 dia;Collar;1hr;Demo Fitter;TBC;
002;ditto;L00;Store;Brickwork;;450 x 150 mm;Mortar;120/60;Demo Fitter;45385;
Ref/Pin No;Block;Floor;Location;Substrate;Services;Size;Product;FR;Installer;Date;Comments
;Annex;L01;Plant room;Concrete wall;;;;E 30;;5 May 2024;

005;Annex;1st;Stair;Blockwork;;large;;EI 60;;31/02/2024;
Total;;;;;;;;;;;5
`;

const HEADINGS =
  'Ref,Block,Level,Location,Drawing,Substrate,Services,Size,Product,FR,Installer,Date,Status,Comments,Price';

/** A typical register of any length, as CSV, from any row of an endless one. */
export function largeRegister(rows: number, from = 0): string {
  const lines = Array.from({ length: rows }, (_, count) => {
    const row = from + count;
    const among = (...values: string[]) => values[row % values.length];
    return [
      `FS-${String(row + 1).padStart(5, '0')}`,
      among('Block A', 'Block B', 'Block C'),
      `L0${row % 8}`,
      `${among('Riser', 'Corridor', 'Flat', 'Plant room')} ${row % 311}`,
      `A-10${row % 8}`,
      among('Blockwork', 'plasterboard', 'Concrete floor', 'Shaft wall', 'Brickwork'),
      among('2no 110 PVC + tray', 'Cable bundle', '22mm copper', 'Duct', '', 'Trunking', 'Conduit'),
      `${100 + 50 * (row % 13)}x${100 + 25 * (row % 17)}`,
      among('"Double batt, acrylic mastic"', 'Collar', 'Mortar'),
      among('EI 60', 'EI120', 'EI 30', 'E 60'),
      `Demo Fitter ${row % 9}`,
      `${1 + (row % 28)}/${1 + (row % 11)}/${2020 + (row % 3)}`,
      among('Complete', 'Signed off'),
      row % 10 ? '' : `Resealed after works order ${row}`,
      (20 + (row % 97) * 1.25).toFixed(2),
    ].join(',');
  });
  return [HEADINGS, ...lines].join('\r\n');
}
