export { AddOnLine, DrawLine, GoldBallLine } from './draw-lines';
export { LastUpdated, useManualRefresh } from './last-updated';
export { LateNotice } from './late-notice';
export { LoadFailed } from './load-failed';
export { openDraw } from './open-draw';
export { OperatorButton } from './operator-button';
export { useSpokenDraw, WinningNumbers } from './winning-numbers';
