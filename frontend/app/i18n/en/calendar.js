export default {
    'calendar.title': 'Calendar',
    'calendar.events_one': '{{count, number}} event',
    'calendar.events_other': '{{count, number}} events',
    'calendar.bookDay': 'Book this day',
    'calendar.addPastEvent': 'Add a past event',
    'calendar.wholeMonth': 'Whole month',
    'calendar.freeDay': 'This day is free',
    'calendar.nothingThatDay': 'No events on this day',
    'calendar.freeMonth': 'No events in this month',
    'calendar.freeMonthHint': 'Tap a day to book it.',
    'calendar.noneWithStatus': 'Nothing with this status',
    'calendar.noneWithStatusHint': 'Choose All to see the other events.',
};
