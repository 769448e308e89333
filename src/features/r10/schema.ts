/** The fields that the app uses, from public descriptions. The names are ours; the numbers are the device's. */
export const R10_SCHEMA = `
syntax = "proto2";

message Envelope {
  optional Alerts alerts = 30;
  optional Control control = 38;
}

message Alerts {
  optional Subscribe subscribe = 1;
  optional SubscribeReply subscribeReply = 2;
  optional Notification notification = 3;
}
message Subscribe { optional Topic topic = 1; }
message Topic { optional uint32 id = 1; }
message SubscribeReply { optional Status result = 1; }
message Status { optional uint32 status = 1; }
message Notification {
  optional uint32 topicId = 1;
  optional Event event = 1001;
}

message Control {
  optional Empty wake = 3;
  optional Status wakeReply = 4;
  optional Environment environment = 11;
  optional Status environmentReply = 12;
}
message Empty {}
message Environment {
  optional float temperatureC = 1;
  optional float altitudeM = 3;
  optional float densityKgPerM3 = 4;
}

message Event {
  optional Status state = 1;
  optional Shot shot = 2;
  optional Fault fault = 3;
}
message Shot {
  optional uint32 id = 1;
  optional uint32 kind = 2;
  optional Ball ball = 3;
  optional Club club = 4;
}
message Ball {
  optional float launchAngleDeg = 1;
  optional float directionDeg = 2;
  optional float speedMps = 3;
  optional float spinAxisDeg = 4;
  optional float spinRpm = 5;
}
message Club { optional float speedMps = 1; }
message Fault { optional uint32 cause = 1; }
`;

export const SHOT_TOPIC_ID = 8;
export const SUBSCRIBE_SUCCESS = 0;
export const WakeStatus = {woken: 0, alreadyAwake: 1, failed: 2} as const;
export const ShotKind = {practiceSwing: 0, normal: 1} as const;
export const FaultCause = {
  overheated: 1,
  radarSaturated: 2,
  tilted: 3,
} as const;
export const DeviceState = {
  standby: 0,
  interferenceTest: 1,
  ready: 2,
  recording: 3,
  processing: 4,
  error: 5,
} as const;
