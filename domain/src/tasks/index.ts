export * from './agenda';
export * from './changes';
export * from './checklist';
export * from './followUps';
export * from './reasons';
export * from './states';
