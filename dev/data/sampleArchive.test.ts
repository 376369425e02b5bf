import {toLocalDate} from '../../src/domain/dates';
import {getHealthRating} from '../../src/domain/tools/health';
import {selectSignals} from '../../src/redux/signals/selectors';
import {selectActiveToolFigures} from '../../src/redux/tools/figureSelectors';
import {buildSampleArchive} from './sampleArchive';

describe.each(['2027-01-10T20:00', '2027-03-01T00:05', '2028-02-29T23:55'])(
  'the sample shop seeded at %s',
  localTime => {
    let state;

    beforeAll(async () => {
      const now = new Date(localTime);
      state = {
        archive: await buildSampleArchive(now),
        clock: {today: toLocalDate(now)},
      };
    });

    test('has mostly healthy tools', () => {
      const tools = selectActiveToolFigures(state);
      const healthyTools = tools.filter(
        ({health}) => getHealthRating(health.score) === 'good',
      );
      expect(healthyTools.length).toBeGreaterThan(tools.length / 2);
    });

    test('has an overdue tool and an empty part', () => {
      expect(
        selectSignals(state).persistentSignals.map(({type}) => type),
      ).toEqual(['overdue', 'emptyStock']);
    });

    test('has warnings about service, scrap, stock and downtime', () => {
      expect(
        selectSignals(state).unacknowledgedWarnings.map(({type}) => type),
      ).toEqual(
        expect.arrayContaining([
          'approaching',
          'highScrap',
          'lowStock',
          'longDowntime',
        ]),
      );
    });
  },
);
