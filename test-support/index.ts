export * from './apiBuilders';
export * from './deferred';
export * from './fakeApi';
export * from './fakeReportServer';
export * from './fakeServices';
export * from './localReportBuilders';
export * from './renderScreen';
export * from './renderWithProviders';
