export interface SupportNotice {
  type: 'support.message';
  data: unknown;
}

export interface SupportSocketRequests {
  'support.send': unknown;
}
