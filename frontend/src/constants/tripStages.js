export const STAGE_COUNT = 4;

/** For each status of an active trip: its number among the stages, and the event that starts the next. */
export const TRIP_STAGES = {
  en_route_pickup: { number: 1, nextEventType: 'arrived' },
  arrived: { number: 2, nextEventType: 'on_board' },
  on_board: { number: 3, nextEventType: 'completed' },
};
