export const sync = {
  title: 'Uploads',
  itemCount: {one: '1 item to send', other: '%{count} items to send'},
  emptyTitle: 'Nothing waiting',
  emptyMessage:
    'Drawings, backups and reviews wait here until they reach the cloud.',
  emptyAction: 'Go to My Videos',
  signedOutTitle: 'Sign in to sync',
  signedOutMessage:
    'Your videos and drawings are saved on this phone. Sign in to keep them in the cloud too.',
  status: {
    offline: 'Waiting for a connection',
    queued: 'Waiting its turn',
    preparing: 'Preparing',
    sending: 'Sending',
    retrying: 'Will try again soon',
    failed: 'Couldn’t send',
  },
  statusWithPercent: '%{status} %{percent}%',
  retryNow: 'Try now',
  dismiss: 'Dismiss',
  operation: {
    backUpVideo: 'Video backup',
    publishVideo: 'Publishing to the library',
    saveVideo: 'Video details',
    deleteVideo: 'Deleting a video',
    saveAnnotation: 'Drawing',
    saveAdoptedAnnotations: 'Drawings',
    saveAnalysis: 'Swing analysis',
    saveImage: 'Saved image',
    deleteImage: 'Deleting an image',
    saveShotSession: 'Shot session',
    deleteShotSession: 'Deleting a shot session',
    saveMonitorSettings: 'Launch monitor settings',
    submitReview: 'Swing for %{coach}',
    completeReview: 'Your review',
    cancelReview: 'Cancelling a review',
  },
  discard: {
    action: 'Don’t send',
    actionFor: 'Don’t send: %{title}',
    title: 'Don’t send this?',
    keep: 'Keep it',
    upload: 'The upload stops. The video stays on this phone.',
    review: 'Your student won’t get this review.',
    deletion: 'It stays in the cloud, and comes back to this phone.',
    cancellation: 'The review stays as it is.',
    edit: 'If the cloud has an earlier version, it replaces this one. Otherwise this one stays on this phone only.',
  },
  storage: {
    loadFailed:
      'We couldn’t open your saved work, so changes aren’t being saved. Update or restart the app.',
    saveFailed:
      'Your latest changes aren’t saved yet. Free up some space on this phone.',
    corruptRecords:
      'Some saved work was damaged and has been set aside. Anything in the cloud will come back.',
  },
};
