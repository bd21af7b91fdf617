import { RequestLog } from '../rate-limit/request-log';

const TWO_PER_SECOND = { maxRequests: 2, durationMs: 1000 };
const THREE_PER_MINUTE = { maxRequests: 3, durationMs: 60_000 };

function createLog(sendCount: number, replyTimes: number[]): RequestLog {
  const log = new RequestLog([TWO_PER_SECOND, THREE_PER_MINUTE]);
  for (let index = 0; index < sendCount; index++) log.recordSend();
  for (const time of replyTimes) log.recordReply(time);
  return log;
}

describe('RequestLog', () => {
  test('allows a request at once while every window has room', () => {
    expect(createLog(1, []).findSendTime(10)).toBe(10);
  });

  test('measures a full window from its oldest reply', () => {
    expect(createLog(2, [700, 800]).findSendTime(1200)).toBe(1700);
  });

  test('counts a request in flight beside the answered ones', () => {
    expect(createLog(2, [700]).findSendTime(1200)).toBe(1700);
  });

  test('keeps a window full for as long as its requests are in flight', () => {
    expect(createLog(2, []).findSendTime(5000)).toBe(6000);
  });

  test('applies the longer window too', () => {
    expect(createLog(3, [700, 800, 2000]).findSendTime(5000)).toBe(60_700);
  });
});
