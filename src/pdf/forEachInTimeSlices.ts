export { forEachInTimeSlices } from '../domain/timeSlices';
