// Soft enough that the route, the amber destination and the labels stand out on them.
export const planColors = {
  slab: '#e2dedf',
  hall: '#ffffff',
  hallEdge: '#cbbfbd',
  wall: '#7d666a',
  outerWall: '#5a4d50',
  rail: '#b5a5a7',
  obstacle: '#e2dedf',
  shaft: '#efecee',
  tread: '#9d8d91',
  lift: '#d9dcea',
  liftMark: '#59607f',
  entrance: '#3f3638',
  room: '#f5efe8',
  byCategory: { lectureHall: '#f5dbdf', lab: '#dbe9ea', office: '#f9edd3' },
  byType: {
    toilets: '#dbe6f5',
    prayer: '#dcecdc',
    food: '#f9e2cf',
    library: '#e8e0f0',
    clinic: '#fbe3e0',
  },
};
