export {
  drawChangesSince,
  loadCoverage,
  loadDraws,
  loadGameDraws,
  loadHistory,
  loadLatestDraws,
  loadTypedDraw,
  onDrawsChanged,
  removeTypedDraw,
  saveTypedDraw,
} from './device-draws';
export { type Coverage, type DrawChangeList, hasResult } from './draw-store';
export { type DrawFeed, refreshDraws, useDrawFeed } from './feed';
export { operatorOf } from './operator';
export { DRAW_QUERIES, DRAW_QUERY_OPTIONS, useDrawQuery } from './use-draw-query';
