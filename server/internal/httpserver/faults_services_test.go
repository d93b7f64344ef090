package httpserver_test

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/jobs"
	"growbench/server/internal/mail"
	"growbench/server/internal/realtime"
	"growbench/server/internal/timeclock"
)

// connectToSecondInstance returns a worker of one instance, and their socket on another.
func connectToSecondInstance(t *testing.T) (*apitest.Member, *apitest.Socket) {
	t.Parallel()
	server := apitest.NewServer(t)
	worker := server.CreateOrganization().CreateMember(access.Worker)
	return worker, (&apitest.Client{Server: server.StartSecondInstance(), Token: worker.Token}).ConnectSocket()
}

func TestEventOnOneInstanceReachesASocketOnAnother(t *testing.T) {
	worker, socket := connectToSecondInstance(t)

	require.NoError(t, realtime.PublishChange(worker.Server.DB.Use(context.Background()), realtime.FormatRoom(realtime.MemberRoom, worker.ID), "Clock"))

	assert.Equal(t, map[string]any{"tags": []any{"Clock"}}, socket.WaitForEvent("data:changed"))
}

func TestSessionRevokedOnOneInstanceClosesItsSocketOnAnother(t *testing.T) {
	worker, socket := connectToSecondInstance(t)

	worker.Delete("/me/session").RequireOK()

	socket.RequireDisconnection()
}

func TestSocketsReconnectAfterTheListenerLosesItsConnection(t *testing.T) {
	worker, socket := connectToSecondInstance(t)

	require.NoError(t, worker.Server.DB.Use(context.Background()).
		Exec("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query ILIKE 'listen %'").Error)

	socket.RequireDisconnection()
}

func TestClockingWorksWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	worker := apitest.NewServer(t).CreateOrganization().CreateMember(access.Worker)

	worker.Server.Redis.Close()

	assert.Equal(t, http.StatusOK, worker.SendClockEvent(timeclock.KindIn).Status)
}

func createQueue(t *testing.T, redis *miniredis.Miniredis, sendMail mail.Sender) *jobs.Queue {
	queue, err := jobs.NewQueue("redis://"+redis.Addr(), sendMail)
	require.NoError(t, err)
	return queue
}

func TestHourlyJobIsQueuedOnceByTwoInstances(t *testing.T) {
	t.Parallel()
	redis := miniredis.RunT(t)

	for minute := range 2 {
		queue := createQueue(t, redis, nil)
		queue.ScheduleHourly("clean-up", func(context.Context) error { return nil })
		require.NoError(t, queue.EnqueuePeriodic(t.Context(), apitest.StartTime.Add(time.Duration(minute)*time.Minute)))
	}

	pendingTasks, err := redis.List("asynq:{default}:pending")
	require.NoError(t, err)
	assert.Len(t, pendingTasks, 1)
}

func TestMailWaitsForALaterAttemptWhileSMTPIsDown(t *testing.T) {
	t.Parallel()
	redis := miniredis.RunT(t)
	var attemptCount atomic.Int64
	queue := createQueue(t, redis, func(context.Context, mail.Message) error {
		attemptCount.Add(1)
		return errors.New("connection refused")
	})
	go func() { _ = queue.Run(t.Context()) }()

	require.NoError(t, queue.EnqueueMail(t.Context(), mail.Message{To: "marta@example.com"}))

	require.Eventually(t, func() bool { return redis.Exists("asynq:{default}:retry") }, apitest.WaitTimeout, 20*time.Millisecond)
	assert.EqualValues(t, 1, attemptCount.Load())
}
