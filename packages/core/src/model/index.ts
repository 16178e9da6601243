export * from './codes.ts';
export * from './draw.ts';
export * from './reading.ts';
export * from './ticket.ts';
