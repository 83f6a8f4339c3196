import { createContext, type ReactNode } from 'react';

import { Row } from './Row';

export const InButtonRow = createContext(false);

/** Buttons that share a line, and take one each when their labels no longer fit. */
export function ButtonRow({ children }: Readonly<{ children: ReactNode }>) {
  return (
    <InButtonRow value>
      <Row wrap gap="medium">
        {children}
      </Row>
    </InButtonRow>
  );
}
