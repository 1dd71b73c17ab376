import AsyncStorage from '@react-native-async-storage/async-storage';

import { ReportStorage } from './reportStorage';
import { createUserStorage } from './storage';
import reportsByKey from '../../test-support/storedReports.v1.json';

// The fixture is what release 1.0.0 stores. Add one for each new schema version; never edit it.
it('reads a draft and a signed report of schema version 1 whole', async () => {
  await AsyncStorage.multiSet(
    Object.entries(reportsByKey).map(([key, report]) => [key, JSON.stringify(report)])
  );
  const reportStorage = new ReportStorage(createUserStorage(AsyncStorage, 'user-1'));

  const { reports } = await reportStorage.readReports();

  expect(reports).toEqual(Object.values(reportsByKey));
});
