import { projectContour } from './project-contour';

function expectPoints(points, expectedPoints) {
    expect(points.flat()).toEqual(expectedPoints.flat().map((value) => expect.closeTo(value, 6)));
}

const HORIZONTAL_TRIANGLE = [
    [1, 5, 0],
    [3, 5, 0],
    [3, 5, 4],
];

test('a horizontal contour is centered, with the left at +x and the front at +y', () => {
    expectPoints(projectContour(HORIZONTAL_TRIANGLE), [
        [-1, -2],
        [1, -2],
        [1, 2],
    ]);
});

test('the opposite winding does not mirror a contour', () => {
    expectPoints(projectContour([...HORIZONTAL_TRIANGLE].reverse()), [
        [1, 2],
        [1, -2],
        [-1, -2],
    ]);
});

test('a tilted contour keeps its true size', () => {
    const tiltedTriangle = [
        [0, 0, 0],
        [4, 3, 0],
        [4, 3, 2],
    ];

    expectPoints(projectContour(tiltedTriangle), [
        [-2.5, -1],
        [2.5, -1],
        [2.5, 1],
    ]);
});
