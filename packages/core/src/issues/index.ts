export * from './endpoints';
export * from './issue-report';
