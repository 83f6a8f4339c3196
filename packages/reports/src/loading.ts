import type { Steps } from '@emberseal/domain/lists/steps';

/** Each library builds its tables as it is evaluated. Together they would keep a tap waiting. */
export function* loadingReportWriter(): Steps<typeof import('./makeReport')> {
  yield void require('fontkit/formats/TTFFont');
  yield void require('fontkit/shapers/UniversalShaper');
  yield void require('fontkit');
  yield void require('pdfkit');
  return require('./makeReport');
}
