export * from './endpoints';
export * from './involvement';
export * from './issue-report';
export * from './issue-rules';
