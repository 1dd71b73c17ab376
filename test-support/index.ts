export * from './apiBuilders';
export * from './fakeApi';
export * from './fakeServices';
export * from './localReportBuilders';
export * from './renderScreen';
export * from './renderWithProviders';
