export const reviews = {
  title: 'Reviews',
  tabsLabel: 'Review state',
  tabs: {pending: 'Pending', reviewed: 'Reviewed', cancelled: 'Cancelled'},
  pendingWithCount: 'Pending %{count}',
  signedOutTitle: 'Get a coach’s eye',
  signedOutMessage:
    'Sign in to send a swing and get it back with drawings and a voice walkthrough.',
  empty: {
    learner: {
      pending: 'Send a swing, and follow it here until your coach replies.',
      reviewed: 'Your coach’s comments and drawings will appear here.',
      cancelled:
        'Reviews that were cancelled, declined or not answered are kept here.',
    },
    coach: {
      pending: 'Swings that golfers send you will appear here.',
      reviewed: 'The reviews that you finish will appear here.',
      cancelled:
        'Reviews that were cancelled, declined or not answered are kept here.',
    },
  },
  emptyTitles: {
    pending: 'Nothing waiting',
    reviewed: 'No finished reviews yet',
    cancelled: 'Nothing cancelled',
  },
  pendingUsed: '%{count} of %{limit} pending reviews used',
  sendSwing: 'Send a swing for review',
  byline: '%{name} · %{time}',
  quotedNote: '“%{note}”',
  status: {
    waitingForCoach: 'Waiting for coach',
    waitingForYou: 'Waiting for you',
    reviewed: 'Reviewed',
    reviewedBy: 'Reviewed by %{name}',
    cancelledByYou: 'You cancelled',
    cancelledByLearner: 'Cancelled by learner',
    declinedByYou: 'You declined',
    declinedByCoach: 'Coach declined',
    expired: 'No reply in 14 days',
  },
  cancelReview: 'Cancel review',
  cancelTitle: 'Cancel this review?',
  cancelMessage:
    '%{name} will no longer be able to see this swing. It stays in My Videos.',
  keepReview: 'Keep it',
  decline: 'Decline review',
  declineTitle: 'Decline this review?',
  declineMessage:
    '%{name} will see that you declined. Your comment, drawings and recording will be deleted.',
  closedTitle: 'This review is closed',
  closedMessages: {
    cancelled:
      '%{name} cancelled it, so the swing is no longer shared with you.',
    declined: 'You declined it, so the swing is no longer shared with you.',
    expired:
      'It had no reply for 14 days, so the swing is no longer shared with you.',
  },
  backToReviews: 'Back to Reviews',
  review: 'Review',
  compare: 'Compare with another swing',
  withdrawPublic: 'Remove from the coach’s page',
  allowPublic: 'Show on the coach’s page',
  publicWithdrawn: 'Only you and your coach can see this review',
  publicAllowed: 'Anyone can see this review once it’s finished',
  markedFrames: {one: '1 marked frame', other: '%{count} marked frames'},
  markedFrame: 'Marked frame %{number}',
  feedback: {
    open: 'Finish review',
    openShort: 'Finish',
    title: 'Your feedback',
    noteFrom: '%{name} wrote: “%{note}”',
    comment: 'Comment',
    placeholder: 'What is working, and the one thing to change',
    required: 'Add a comment, a drawing or a voice walkthrough first.',
    hasWalkthrough: 'Walkthrough %{duration}',
    markReviewed: 'Mark reviewed',
    finalNotice: 'Your draft is saved. Once it’s sent, it can’t be changed.',
  },
  walkthrough: {
    coachTitle: 'Coach’s walkthrough',
    draftTitle: 'Voice',
    record: 'Record voice',
    recording: 'Recording',
    recordingHint: 'Talk, scrub and draw.',
    stop: 'Stop recording',
    play: 'Play walkthrough',
    pause: 'Pause walkthrough',
    position: 'Walkthrough position',
    progress: '%{position} / %{duration}',
    delete: 'Delete walkthrough',
    deleteTitle: 'Delete your walkthrough?',
    deleteMessage:
      'The voice recording will be lost. Your drawings and comment stay.',
    limitReached: 'That’s the longest a walkthrough can be. It has been saved.',
    recordFailed:
      'The recording didn’t work. Check that no other app is using the microphone.',
    playFailed:
      'The walkthrough can’t be played. Check your connection and try again.',
  },
  submit: {
    title: 'Send for review',
    video: 'Swing',
    chooseVideo: 'Choose a swing',
    videoRequired: 'Choose the swing to send.',
    tooLong:
      'This video is %{duration} long. A review can be up to 1:00, so clip it first.',
    clipVideo: 'Clip video',
    coach: 'Coach',
    yourCoach: 'Your coach',
    findCoach: 'Find a coach',
    searchLabel: 'Coach’s name',
    yearsCoaching: {
      zero: 'Coach',
      one: '1 year coaching',
      other: '%{count} years coaching',
    },
    noCoachTitle: 'No coach found',
    noCoachMessage:
      'Check the spelling, or give your learner ID to your coach.',
    coachRequired: 'Choose the coach to send it to.',
    note: 'Note (optional)',
    notePlaceholder: 'What should your coach look at?',
    public: 'Show on the coach’s page',
    publicDetail:
      'Anyone can then see the finished review and your nickname. You can withdraw it at any time.',
    send: 'Send to coach',
    limitTitle: 'You have %{count} reviews waiting',
    limitMessage:
      'That’s the most at one time. Wait for a reply or cancel one, then send this swing.',
    seePending: 'See pending reviews',
    coachAccountTitle: 'Reviews are sent by learners',
    coachAccountMessage:
      'You’re signed in as a coach. Swings that golfers send you are in Reviews.',
    discardTitle: 'Leave without sending?',
    discardMessage: 'Your note will be lost.',
  },
};
