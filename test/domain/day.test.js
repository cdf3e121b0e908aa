import assert from "node:assert/strict";
import { test } from "node:test";
import { jobsForTimer, nextStep } from "@voltdocket/domain/day";

const NOW = new Date("2027-01-07T10:00Z");
const kitchen = { id: "kitchen", status: "in_progress" };
const school = { id: "school", status: "open" };
const signed = { id: "signed", status: "completed" };
const exported = { id: "exported", status: "exported" };
const jobs = [kitchen, school, signed, exported];

const idle = { jobs, entries: [], running: [] };
const after = (type, job, start = "2027-01-07T08:00Z") => ({ ...idle, entries: [{ type, jobId: job.id, start }] });
const during = (type, job, start = "2027-01-07T08:00Z") => ({
  ...idle,
  running: [{ type, jobId: job.id, job, start }],
});

test("the next step follows the day", () => {
  const stepOf = (day) => `${nextStep(day, NOW).step} ${nextStep(day, NOW).job.id}`;
  assert.equal(stepOf(idle), "drive kitchen");
  assert.equal(stepOf(during("travel", school)), "arrive school");
  assert.equal(stepOf(after("travel", school)), "arrive school");
  assert.equal(stepOf(during("work", school)), "addMaterial school");
  assert.equal(stepOf(during("break", school)), "endBreak school");
  assert.equal(stepOf(after("work", school)), "finish school");
  assert.equal(stepOf(after("work", signed)), "drive kitchen");
  assert.equal(stepOf(during("travel", signed)), "endTravel signed");
  assert.equal(stepOf(during("work", school, "2027-01-06T08:00Z")), "setEnd school");
  assert.equal(stepOf(after("work", school, "2027-01-07T15:00Z")), "drive kitchen");
  assert.equal(nextStep({ ...idle, jobs: [signed] }, NOW), null);
});

test("a timer's job is asked for only where it is not plain", () => {
  assert.deepEqual(jobsForTimer("work", idle, NOW), [kitchen, school]);
  assert.deepEqual(jobsForTimer("work", during("travel", school), NOW), [school]);
  assert.deepEqual(jobsForTimer("work", during("travel", signed), NOW), [kitchen, school]);
  assert.deepEqual(jobsForTimer("break", during("work", school), NOW), [school]);
  assert.deepEqual(jobsForTimer("break", after("work", signed), NOW), [signed]);
  assert.deepEqual(jobsForTimer("travel", during("work", school), NOW), [kitchen, school, signed]);
});
